/**
 * What other apps call the catalog's lifts: in English, then in Spanish, Portuguese, German, French
 * and Italian. Case, accents, punctuation, plurals and word order do not matter.
 *
 * A name belongs here only if its loads carry over. One that leaves the equipment open (`Squat`,
 * `Chest Fly`) or names a variation (`Pull Up (Assisted)`, `Squat (Smith Machine)`) does not.
 */
export const SAME_LIFTS: Record<string, string> = {
  'back-squat': `Squat (Barbell); Back Squat; Back Squat (Barbell); Sentadilla (Barra);
    Agachamento (Barra); Kniebeuge (Langhantel); Squat (Langhantel); Squat (Barre);
    Squat (Bilanciere)`,
  'front-squat': 'Front Squat; Front Squat (Barbell); Sentadilla Frontal; Agachamento Frontal',
  'leg-press': `Leg Press; Leg Press (Machine); Press de Piernas; Leg Press (Máquina);
    Beinpresse (Maschine); Presse à Cuisses`,
  'goblet-squat': 'Goblet Squat; Goblet Squat (Dumbbell); Sentadilla Goblet; Agachamento Goblet',
  'kettlebell-goblet-squat': 'Goblet Squat (Kettlebell)',
  'band-squat': 'Squat (Band)',
  'bodyweight-squat': 'Squat (Bodyweight); Air Squat',
  'wall-sit': 'Wall Sit',
  'leg-extension': `Leg Extension; Leg Extension (Machine); Extensión de Pierna;
    Cadeira Extensora (Máquina); Beinstrecken (Maschine)`,
  'calf-raise': 'Standing Calf Raise (Bodyweight)',
  'machine-calf-raise': 'Standing Calf Raise (Machine)',
  'single-leg-calf-raise': 'Single Leg Standing Calf Raise',
  'bulgarian-split-squat': 'Bulgarian Split Squat (Dumbbell)',
  'dumbbell-lunge': 'Reverse Lunge (Dumbbell)',

  deadlift: `Deadlift; Deadlift (Barbell); Conventional Deadlift; Peso Muerto (Barra);
    Levantamento Terra (Barra); Kreuzheben (Langhantel); Soulevé de Terre (Barre);
    Stacco da Terra (Bilanciere)`,
  'sumo-deadlift': `Sumo Deadlift; Sumo Deadlift (Barbell); Peso Muerto Sumo;
    Levantamento Terra Sumô; Sumo Kreuzheben; Soulevé de Terre Sumo`,
  'romanian-deadlift': `Romanian Deadlift (Barbell); Peso Muerto Rumano (Barra);
    Peso Muerto Romano (Barra); Levantamento Terra Romeno (Barra);
    Rumänisches Kreuzheben (Langhantel); Soulevé de Terre Roumain (Barre)`,
  'dumbbell-romanian-deadlift': `Romanian Deadlift (Dumbbell); Peso Muerto Rumano (Mancuerna);
    Levantamento Terra Romeno (Halter)`,
  'single-leg-romanian-deadlift': 'Single Leg Romanian Deadlift (Dumbbell)',
  'kettlebell-deadlift': 'Deadlift (Kettlebell)',
  'kettlebell-swing': 'Kettlebell Swing',
  'band-deadlift': 'Deadlift (Band)',
  'hip-thrust': `Hip Thrust (Barbell); Empuje de Caderas (Barra); Elevação Pélvica (Barra);
    Hip Thrust (Langhantel); Hip Thrust (Barre)`,
  'glute-bridge': 'Glute Bridge',
  'dumbbell-glute-bridge': 'Glute Bridge (Dumbbell)',
  'single-leg-glute-bridge': 'Single Leg Glute Bridge',
  'leg-curl': 'Seated Leg Curl; Seated Leg Curl (Machine); Cadeira Flexora (Máquina)',
  'back-extension': `Back Extension; Back Extension (Hyperextension);
    Back Extension (Weighted Hyperextension)`,

  'bench-press': `Bench Press; Bench Press (Barbell); Flat Barbell Bench Press;
    Press de Banca (Barra); Supino (Barra); Bankdrücken (Langhantel); Développé Couché (Barre);
    Panca Piana (Bilanciere)`,
  'incline-bench-press': `Incline Bench Press (Barbell); Press de Banca Inclinado (Barra);
    Supino Inclinado (Barra); Schrägbankdrücken (Langhantel); Développé Couché Incliné (Barre)`,
  'dumbbell-bench-press': `Bench Press (Dumbbell); Press de Banca (Mancuerna); Supino (Halter);
    Bankdrücken (Kurzhantel); Développé Couché (Haltère)`,
  'incline-dumbbell-press': `Incline Bench Press (Dumbbell); Incline Dumbbell Press;
    Press de Banca Inclinado (Mancuerna); Supino Inclinado (Halter);
    Schrägbankdrücken (Kurzhantel); Développé Couché Incliné (Haltère)`,
  'dumbbell-floor-press': 'Floor Press (Dumbbell)',
  'kettlebell-floor-press': 'Floor Press (Kettlebell)',
  'machine-chest-press': 'Chest Press (Machine); Press de Pecho (Máquina); Brustpresse (Maschine)',
  'band-chest-press': 'Chest Press (Band)',
  'overhead-press': `Overhead Press; Overhead Press (Barbell); Strict Military Press (Barbell);
    Standing Military Press (Barbell); Press Militar (Barra); Développé Militaire (Barre)`,
  'dumbbell-shoulder-press': `Shoulder Press (Dumbbell); Overhead Press (Dumbbell);
    Seated Overhead Press (Dumbbell); Seated Shoulder Press (Dumbbell);
    Press de Hombros (Mancuerna); Desenvolvimento (Halter); Schulterdrücken (Kurzhantel)`,
  'machine-shoulder-press': 'Shoulder Press (Machine); Seated Shoulder Press (Machine)',
  'kettlebell-press': 'Kettlebell Shoulder Press; Overhead Press (Kettlebell)',
  'band-overhead-press': 'Overhead Press (Band)',
  'push-up': 'Push Up; Pushup; Push Up (Weighted); Liegestütze; Pompes',
  'incline-push-up': 'Incline Push Up',
  'decline-push-up': 'Decline Push Up',
  'pike-push-up': 'Pike Push Up; Pike Pushup',
  dip: 'Dip; Weighted Dip; Chest Dip; Chest Dip (Weighted); Triceps Dip; Triceps Dip (Weighted)',
  'lateral-raise': `Lateral Raise (Dumbbell); Elevación Laterales (Mancuerna);
    Elevación Lateral (Mancuerna); Elevação Lateral (Halter); Seitheben (Kurzhantel);
    Élévation Latérale (Haltère)`,
  'dumbbell-fly': 'Chest Fly (Dumbbell); Dumbbell Fly',
  'cable-fly': 'Cable Fly; Cable Crossover; Cable Fly Crossovers',
  'triceps-pushdown': `Triceps Pushdown; Triceps Pushdown (Cable);
    Triceps Pushdown (Cable - Straight Bar); Tríceps con Polea; Tríceps na Polia`,
  'overhead-triceps-extension': 'Overhead Triceps Extension (Dumbbell)',
  'skull-crusher': 'Skullcrusher (Barbell); Skull Crusher (Barbell)',

  'pull-up': 'Pull Up; Pullup; Pull Up (Weighted); Dominada; Barra Fixa; Klimmzug; Tractions',
  'chin-up': 'Chin Up; Chinup; Chin Up (Weighted)',
  'lat-pulldown': `Lat Pulldown; Lat Pulldown (Cable); Jalón al Pecho (Cable); Latzug (Kabel);
    Tirage Poitrine (Poulie)`,
  'band-pulldown': 'Lat Pulldown (Band)',
  'straight-arm-pulldown': 'Straight Arm Pulldown; Straight Arm Lat Pulldown (Cable)',
  'barbell-row': `Bent Over Row (Barbell); Barbell Row; Remo Inclinado (Barra);
    Remadas Dobradas (Barra); Remada Curvada (Barra)`,
  'dumbbell-row': 'Dumbbell Row; One Arm Dumbbell Row; Bent Over One Arm Row (Dumbbell)',
  'chest-supported-row': 'Chest Supported Incline Row (Dumbbell); Incline Row (Dumbbell)',
  'kettlebell-row': 'Kettlebell Row',
  'seated-cable-row': `Seated Row (Cable); Seated Cable Row - V Grip (Cable);
    Remo Sentado con Cable`,
  'machine-row': 'Seated Row (Machine); Remo Sentado (Máquina); Remada Sentada (Máquina)',
  'inverted-row': 'Inverted Row; Inverted Row (Bodyweight)',
  'face-pull': 'Face Pull; Face Pull (Cable); Tirón a la Cara',
  'reverse-fly': 'Reverse Fly (Dumbbell); Rear Delt Reverse Fly (Dumbbell)',
  'band-pull-apart': 'Band Pull Apart; Band Pullaparts',
  'barbell-curl': `Bicep Curl (Barbell); Barbell Curl; Curl de Bíceps (Barra);
    Rosca Direta (Barra); Bizepscurl (Langhantel); Curl Biceps (Barre)`,
  'dumbbell-curl': `Bicep Curl (Dumbbell); Dumbbell Curl; Curl de Bíceps (Mancuerna);
    Rosca Direta (Halter); Bizepscurl (Kurzhantel); Curl Biceps (Haltère)`,
  'hammer-curl': `Hammer Curl; Hammer Curl (Dumbbell); Curl Martillo (Mancuerna);
    Rosca Martelo (Halter); Hammer Curl (Kurzhantel); Curl Marteau (Haltère)`,
  'preacher-curl': 'Preacher Curl (Machine); Rosca Scott (Máquina)',
  'band-curl': 'Bicep Curl (Band)',

  'farmer-carry': "Farmer Carry; Farmer Walk; Farmer's Carry; Farmer's Walk",
  'bear-crawl': 'Bear Crawl',
  plank: 'Plank; Plancha; Prancha',
  'side-plank': 'Side Plank; Plancha Lateral; Prancha Lateral',
  'hollow-hold': 'Hollow Hold; Hollow Body Hold',
  'dead-bug': 'Dead Bug; Deadbug',
  'bird-dog': 'Bird Dog',
  'reverse-crunch': 'Reverse Crunch',
  'hanging-leg-raise': 'Hanging Leg Raise',
  'cable-crunch': 'Cable Crunch',
  'pallof-press': 'Pallof Press (Band)',
};
