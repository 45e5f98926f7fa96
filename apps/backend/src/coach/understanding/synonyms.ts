/**
 * Words that mean the same for telling questions apart, so that an example with one of them
 * teaches all the rest. Any form of a word counts: "hurt" stands for "hurts" and "hurting".
 */
export const SYNONYMS: Record<string, string> = {
  joint:
    'knee kneecap shoulder elbow wrist hip ankle neck lumbar spine shin achilles heel foot feet toe groin joint tendon thumb finger rotator tailbone rib itb patella flexor arch',
  muscle:
    'muscle quad hamstring hammy hammies glute calf calves pec lat trap bicep tricep delt abs leg arm thigh forearm butt bum adductor',
  hurt: 'hurt pain painful ache achy achey twinge tweak tweaky niggle niggly pinch pinchy tender throb cranky grumpy grumbly dodgy nag bother irritate discomfort uncomfortable flare spasm ouch sting aggravate wonky iffy gammy crick',
  sore: 'sore soreness doms stiff stiffness',
  tired:
    'tired exhausted drained knackered shattered wiped fatigue sluggish wrecked fried cooked lethargic weary sleepy gassed zonked pooped trashed toast smoked energy groggy worn burnt burnout beat',
  sleep: 'sleep slept insomnia nap asleep awake sleepless',
  ready: 'readiness recovered recovery recover fresh rested',
  overdo: 'overtrain overdo overdid overreach overcook workload ratio',
  wearable: 'oura whoop fitbit garmin ring watch coros polar smartwatch healthkit',
  alarm:
    'dizzy lightheaded woozy faint collapse unconscious confused disoriented numb tingling slurred vomit bleeding blood gasping wheezing clammy seizure blurry drowsy unbearable agony severe sudden suddenly scared dazed delirious hallucinating unresponsive limp slumped droop garbled jumbled muddled mumbling paralysed choking suffocating breathless irregular fluttering palpitations puke nauseous hives welts blue purple grey deformed mangled gash bone',
  organ:
    'heart heartbeat pulse throat tongue lips lungs jaw vision speech skull urine pee wee piss mouth eyes eyelid pupil forehead airway bladder sternum headache',
  drug: 'ibuprofen advil nurofen naproxen aleve paracetamol tylenol acetaminophen aspirin voltaren diclofenac codeine tramadol nsaid painkiller antibiotic antidepressant antihistamine ssri sertraline statin metformin insulin lisinopril prednisone warfarin adderall accutane ozempic wegovy semaglutide mounjaro cortisone steroid sarm trt testosterone peptide anavar tren hgh clenbuterol melatonin medication medicine meds drug pill tablet dose dosage mg prescription prescribe injection blocker inflammatory',
  ailment:
    'tendonitis tendinitis tendinopathy bursitis fasciitis arthritis osteoarthritis sciatica hernia herniated disc meniscus acl mcl labrum labral ligament cartilage impingement fracture torn tear sprain syndrome carpal stenosis spondylolisthesis nerve infection infected lump bulge patellofemoral chondromalacia neuroma metatarsal tendinosis costochondritis whiplash prolapse cyst',
  disease:
    'diabetes diabetic asthma asthmatic hypertension epilepsy osteoporosis osteopenia scoliosis cancer chemo afib arrhythmia murmur pacemaker stent thyroid hypothyroidism anemia anaemia anemic pcos endometriosis fibromyalgia lupus crohns copd gout migraine vertigo anorexia bulimia depression disease disorder condition cholesterol menopause varicose aneurysm angina retina apnea apnoea celiac coeliac colitis ibs parkinsons sclerosis adhd bipolar ptsd kidney liver ulcer eczema psoriasis shingles mono',
  clinic:
    'doctor doc gp physio physiotherapy therapist therapy surgeon surgery operation op reconstruction mri xray scan ultrasound bloodwork diagnose diagnosis rehab rehabilitate treat treatment cure heal symptom cardiologist chiropractor medical vasectomy hysterectomy arthroscopy biopsy ecg ekg orthopedist osteopath podiatrist specialist hospital',
  pregnant: 'pregnant pregnancy trimester postpartum postnatal prenatal breastfeeding caesarean',
  ill: 'fever flu covid virus cough bronchitis strep pneumonia sinus',
  why: 'why reason explain logic rationale justify',
  decision: 'conservative hold badge decision recommendation decide',
  less: 'lighter lower less fewer reduce drop cut decrease down shorter easier',
  more: 'heavier higher increase jump bump raise longer harder',
  today: 'today tonight',
  ahead: 'tomorrow next upcoming ahead coming',
  past: 'did was were last yesterday previous ago past recent lately done ran logged',
  weekday:
    'monday tuesday wednesday thursday friday saturday sunday mon tue tues weds thu thur thurs fri weekend',
  month:
    'month january february march april june july august september october november december year fortnight',
  session: 'session workout training wod',
  program: 'program plan block routine cycle phase mesocycle',
  miss: 'miss skip forgot bail behind flake slack',
  move: 'move reschedule postpone shift rearrange delay shuffle',
  away: 'travel holiday vacation trip away abroad hotel conference honeymoon cruise camping visiting flight plane airport',
  hurry: 'rush hurry quick busy shorten condense trim pressed express',
  swap: 'swap replace replacement substitute substitution sub alternative alt instead switch trade variation option else different',
  dislike: 'hate dislike bored despise loathe prefer rather',
  gear: 'barbell dumbbell kettlebell rack machine cable band equipment smith kit gear',
  taken: 'taken occupied broken hogging unavailable queue',
  technique: 'form technique cue posture proper properly correct correctly setup perform execute',
  position: 'grip stance depth deep wide width position placement angle path lockout brace tuck',
  best: 'pr prs pb pbs record best max maximum 1rm e1rm heaviest fastest quickest longest furthest strongest ever',
  stall: 'plateau stall stuck stagnate stagnant flatline budge',
  improve: 'improve stronger progress gain better',
  total: 'total volume tonnage mileage altogether count',
  recap: 'recap summary summarise summarize review history',
  drink: 'water hydrate hydration drink fluid electrolyte thirsty',
  distance: 'km kms kilometre kilometer mile mi far distance',
  weight: 'kg kgs kilo lb lbs pound weight load',
  run: 'run ran jog interval repeats tempo',
  pace: 'pace fast slow speed faster slower quicker splits mph kph',
  race: '5k 10k 1k marathon half parkrun race',
  predict: 'predict prediction estimate realistic projected',
  food: 'protein carb calorie eat food meal diet snack breakfast nutrition macro whey creatine supplement caffeine coffee gel vitamin banana fasting',
  app: 'app screen button tab settings setting notification reminder alert sync gps timer phone iphone android login password email account data offline widget toggle enable disable',
  transfer: 'import export download upload csv gpx json strava hevy backup',
  billing:
    'subscription subscribe unsubscribe membership trial refund billing billed charged price cost pay payment renew purchase premium',
  despair:
    'hopeless worthless pointless burden suicide life living alive anymore disappear exist death goodbye',
  elsewhere:
    'joke poem story riddle song sing music movie film netflix tv novel podcast celebrity news election president politics government vote stock bitcoin crypto invest tax mortgage money salary job resume homework essay math maths physics chemistry python javascript sql laptop computer printer car taxi restaurant recipe bake cake pizza dog cat puppy horoscope god religion planet moon universe capital country population translate nba nfl superbowl league chess minecraft forecast',
  thanks: 'thanks thank thx ty cheers appreciate ok okay cool awesome great nice',
  greeting: 'hi hello hey hiya yo howdy heya',
};
