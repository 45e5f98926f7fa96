import type { Answers } from './answer';

const LIFTING: Answers = {
  rpe: 'RPE is how hard something felt, from 1 to 10. In lifting, count the reps you had in reserve: 10 is none, 9 is one, 8 is two and 7 is three. Most sets should land at 7 or 8, and hitting every rep at an average of 8 or less earns Progress.',
  oneRepMax:
    'Your one-rep max (1RM) is the most that you could lift once. I estimate it as load × (1 + reps ÷ 30), which is closest for sets of 10 or fewer. That tracks your strength well, so you never need to test a true max.',
  warmUp:
    'Move for 3 to 5 minutes until you feel warm. Then ramp up to your first lift with two to four lighter sets, with fewer reps as the weight rises. Later lifts need one at most. Warm-up sets don’t count toward volume or records.',
  coolDown:
    'A cool-down is optional. Five minutes of walking or gentle jogging brings your heart rate down comfortably after hard work, though it does little for next-day soreness.',
  restBetweenSets:
    'Rest about 3 minutes after heavy sets of six reps or fewer, 2 minutes on other main lifts, and 60 to 90 seconds on smaller ones. The timer sets this for each lift. If time is short, drop an exercise before you cut the rest.',
  setsAndReps:
    'A rep is one lift and a set is a run of them, so 3 × 8 is three sets of eight. Heavy sets of 3 to 6 favour strength. Anything from about 6 to 20 builds muscle if it ends near your limit. Beginners do well on 2 or 3 sets of 8 to 12.',
  volume:
    'Volume is the work that you do. Here it is reps × load, added up over your working sets. Counted in hard sets, about 4 a week for a muscle brings progress, and 10 to 20 brings more if you can recover from it.',
  frequency:
    'Training each muscle about twice a week works well, with a day between hard sessions for the same muscles. Two or three full-body days are plenty for most people. New runners do best on three days a week, never back to back.',
  overload:
    'Progressive overload is asking a little more over time, in weight, reps or distance, so that your body keeps adapting. I do it for you: hit your targets with effort to spare, check in fresh, and the next session steps up.',
  failure:
    'You don’t need to train to failure, where no further rep is possible. Stopping one to three reps short gives nearly the same gains with less fatigue. An AMRAP set (as many reps as possible) goes all the way. If you miss a rep, log what you did and the next target allows for it.',
  deload:
    'A deload, or light week, is a planned week of less work. Fatigue fades faster than fitness, so you come out of it fresher. One every four to eight weeks is usual, and each of your programs has one built in.',
  muscle:
    'Muscle growth, or hypertrophy, comes from hard sets that end near your limit, loads that rise over time, enough protein and enough sleep. Work each muscle about twice a week. It takes months, so nobody gets bulky by accident.',
  compound:
    'A compound lift moves several joints, like a squat, hinge, press or row. An isolation or accessory lift works one, like a curl. Compounds give the most for your time and need you fresh, so they come first.',
  freeWeights:
    'Barbells, dumbbells, machines, bands and body weight all build muscle if the sets are hard and get harder over time. Free weights train more balance, and machines are quicker to learn. Use what you have and enjoy.',
  tempo:
    'Lower the weight under control for about two seconds (the eccentric), then lift it with intent (the concentric). Very slow reps add little. Keep the speed the same each week, so that progress is real.',
  superset:
    'A superset is two exercises back to back, and a circuit is several. A drop set carries on at once with less weight, and EMOM starts a set every minute. They save time on small lifts. Give the main ones their full rest.',
  belt: 'None of it is required. A belt helps you brace on heavy squats and deadlifts, but doesn’t replace technique. Chalk or straps help when your grip gives out first. Sleeves, wraps and gloves are mostly for comfort.',
  spotter:
    'Alone, squat and bench in a rack with the safety bars just below your lowest position, so that you can set a failed rep down on them. With no safeties or spotter, use dumbbells or stop well short of failure.',
  safety:
    'Lifting, squats and deadlifts included, has a low injury rate and strengthens joints and bones. Warm up, add weight gradually, keep a rep or two in reserve and stop if something hurts.',
  barWeight:
    'A standard barbell weighs 20 kg or 45 lb, and loads here include it. Dumbbell loads are for each hand. If your bar is different, set its weight in Profile.',
  liftingShoes:
    'Lift in flat, firm shoes, since soft running shoes wobble under load. A raised heel can help you squat deeper, but isn’t needed.',
};

const RUNNING: Answers = {
  runWarmUp:
    'For an easy run, just take the first five minutes gently. Before intervals or a race, jog for about ten minutes, add some leg swings, and finish with three or four short, relaxed accelerations.',
  runningShoes:
    'Comfort is the best guide: try several pairs, and leave a thumb’s width at the toe. Most last 500 to 800 km (300 to 500 miles). Carbon plates help a little in races, and aren’t needed for training.',
  hybrid:
    'Running and lifting go well together: moderate running costs little strength or muscle, and lifting makes you a more economical runner. If they share a day, do the one that matters more first, ideally six hours apart. Keep heavy legs away from the day before a hard run.',
  crossTraining:
    'Cycling, swimming, rowing and other sports build fitness with less impact than running. I can’t log them, so they don’t count toward your load. Keep them easy on the day before a hard session, and let your check-in say how you feel.',
  easyRuns:
    'An easy run, roughly zone 2, is slow enough to talk in full sentences: about 3 or 4 out of 10. It builds your aerobic base at little cost in recovery, which is why about 80% of your running should be easy.',
  intervals:
    'Intervals are fast repeats with easy recoveries: 6 × 400 m is six fast stretches of 400 m. They raise your speed and aerobic ceiling, and once a week is enough. A fartlek is the same by feel, and strides are relaxed 20-second bursts.',
  tempoRun:
    'A tempo or threshold run is 20 to 40 minutes at a comfortably hard pace, about what you could race for an hour. Unlike intervals it has no breaks. It trains you to hold speed for longer.',
  longRun:
    'The long run is your week’s longest, at an easy pace. It builds stamina in your heart, muscles and tendons. To go further, slow down and add no more than about 10% at a time.',
  runWalk:
    'Walk breaks are a sound way to build up, and no kind of cheating. New runners start with about 60 seconds of jogging and 90 of walking, three days a week, and trade walking for jogging as it gets easier.',
  mileage:
    'Add distance slowly: about 10% a week at most, with no sudden jump in any one run, and a lighter week now and then. Bones, joints and tendons adapt well to running, but more slowly than your lungs do. Your targets keep to this.',
  cadence:
    'Cadence is your steps a minute. Most people run easily at 160 to 180, and there is no magic number. If you tend to overstride, try steps that are about 5% quicker and shorter.',
  heartRate:
    'Heart-rate zones are shares of your maximum, which is very roughly 208 − 0.7 × your age. Easy running sits at about 60 to 75%, and intervals near 90%. People vary a lot, so being able to talk is as good a guide.',
  vo2max:
    'VO2 max is the most oxygen that your body can use: the ceiling of your aerobic fitness. Efforts beyond it are largely anaerobic, and brief. Steady easy running and a weekly interval session raise it.',
  runBreathing:
    'Breathe through your mouth and nose together, deep into your belly, in whatever rhythm comes. Hills and repeats should make you puff. If you can’t talk on an easy run, slow down or walk.',
  stitch:
    'For a stitch, slow down, press on the spot and breathe out fully. Leaving two hours after a big meal helps to prevent one. For a cramp, stop and stretch gently: they mostly come from going harder or longer than you are used to.',
  treadmill:
    'A treadmill builds the same fitness as the road or trail, and counts in full here. A 1% incline is closer to outdoors at faster speeds, but is optional. Go by effort, and run outside sometimes if you will race there.',
  weather:
    'In heat, run early or late, slow down and drink, and stop if you feel dizzy or sick. In cold or rain, wear light layers and start slightly cool. Be visible in the dark, and go indoors for ice or lightning.',
  blisters:
    'It comes down to friction. Wear shoes that fit, with wool or synthetic socks and kit, and put balm where things rub. For calluses, hold the bar at the base of your fingers and file them flat.',
  taper:
    'A taper cuts your running by a third to a half over the last week or two before a race, with a little speed kept in. Skip heavy leg work that week. Eat extra carbohydrate before races over 90 minutes, and try nothing new on the day.',
};

const RECOVERING: Answers = {
  restDays:
    'You adapt between sessions, so take at least one or two days off a week. Active recovery, such as walking, easy cycling or mobility work, is fine on those days if it leaves you fresher.',
  doms: 'DOMS is delayed-onset muscle soreness: a dull, even ache that peaks a day or two after new or hard work. It isn’t lactic acid, and you don’t need it to make progress. Pain that is sharp, one-sided or in a joint is something else.',
  stretching:
    'Before training, use moving stretches and light sets. Save held stretches of about 30 seconds for afterwards. Stretching or yoga a few times a week improves flexibility, as does full-range lifting, but does little to prevent soreness or injury.',
  foamRolling:
    'Foam rolling and massage can ease stiffness for a while, but don’t speed up repair. If you like it, spend about a minute on each muscle, before or after training, and keep off joints and sharp pain.',
  iceAndHeat:
    'Cold water eases soreness, but straight after lifting it can blunt muscle growth if it becomes a habit. Saunas, hot baths and compression are fine if you enjoy them. None matters as much as sleep and food.',
  hrv: 'HRV, heart rate variability, is how much the gap between heartbeats varies. A higher HRV and a lower resting heart rate than your own usual tend to mean that you are recovered. Watch your trend over days, and don’t compare with other people.',
  detraining:
    'A week off costs almost nothing. Endurance starts to slip after about two weeks and strength after three or four, and both come back much faster than they were built.',
};

const EATING: Answers = {
  protein:
    'Aim for about 1.6 to 2.2 g of protein a day for each kg of body weight (0.7 to 1 g a pound), over three or four meals. Meat, fish, eggs, dairy, tofu and beans all count. Shakes are handy, but not needed.',
  eatBefore:
    'Have a normal meal two or three hours before, or a light snack such as a banana or toast 30 to 60 minutes before. Training on an empty stomach is fine for short, easy sessions if you feel good on it.',
  eatAfter:
    'Within a couple of hours, have a meal with 20 to 40 g of protein, some carbohydrate and something to drink. There is no narrow window: the day’s total matters most.',
  fuel: 'Carbohydrate is the main fuel for hard training, and running out of it is “bonking”. Under about 75 minutes you need nothing on the way. Beyond that, take 30 to 60 g an hour from gels, drink or sweets, and practise before a race.',
  hydration:
    'Drink to thirst, enough to keep your urine pale: for most people 2 to 3 litres a day, and more in heat. Carry water on runs over an hour, and add electrolytes when they are long or very sweaty. Don’t force down more than you want.',
  creatine:
    'Creatine monohydrate, at 3 to 5 g a day, is well studied in healthy adults and gives a small gain in strength. It needs no loading, and may add a little water weight. Beyond it, protein and caffeine, few supplements do much. Ask a doctor first if you have a condition or take medicine.',
  caffeine:
    'A coffee or two, 30 to 60 minutes before, gives most people a small boost. Pre-workouts are mostly caffeine too. Healthy adults should stay under about 400 mg a day, and avoid it within eight hours of bed.',
  alcohol:
    'An occasional drink does little harm. Several disturb your sleep and slow recovery, so keep them away from hard days, and have food and water too.',
  fatLoss:
    'Fat loss comes from eating a little less than you burn: about 300 to 500 kcal a day is sustainable. Keep lifting and eat plenty of protein to hold your muscle, and let running add to what you burn. You can’t choose where it comes off.',
  bulking:
    'Build meals from protein, carbohydrate, some fat (the three “macros”) and plenty of plants, on rest days too. To gain muscle, eat about 200 to 300 kcal a day more than you burn. A dietitian can make you a personal plan.',
};

const HABITS: Answers = {
  results:
    'Expect to feel stronger and fitter in two to four weeks, and to see a change in two to three months. Beginners improve fastest. Turning up each week matters more than any detail.',
  timeOfDay:
    'The best time is the one that you can keep. People are slightly stronger late in the day, but the gains are the same. Try to finish hard sessions a couple of hours before bed.',
  motivation:
    'Motivation tends to follow starting. Fix a time, lay out your kit, and promise yourself only the warm-up. A short session counts, and a reminder or a training partner makes the next one easier.',
  age: 'People gain strength and fitness at every age, and the same principles hold for women and men. Start light, build gradually and allow more recovery if you need it. With a health condition, ask your doctor first.',
};

export const BASICS: Answers = { ...LIFTING, ...RUNNING, ...RECOVERING, ...EATING, ...HABITS };
