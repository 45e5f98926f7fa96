// Written by `npm run draw -w tools/demos`. Do not edit.
import backExtension from './back-extension.webp';
import backExtensionStill from './back-extension.still.webp';
import backSquat from './back-squat.webp';
import backSquatStill from './back-squat.still.webp';
import bagCarry from './bag-carry.webp';
import bagCarryStill from './bag-carry.still.webp';
import bandChestPress from './band-chest-press.webp';
import bandChestPressStill from './band-chest-press.still.webp';
import bandCurl from './band-curl.webp';
import bandCurlStill from './band-curl.still.webp';
import bandDeadlift from './band-deadlift.webp';
import bandDeadliftStill from './band-deadlift.still.webp';
import bandOverheadPress from './band-overhead-press.webp';
import bandOverheadPressStill from './band-overhead-press.still.webp';
import bandPullApart from './band-pull-apart.webp';
import bandPullApartStill from './band-pull-apart.still.webp';
import bandPulldown from './band-pulldown.webp';
import bandPulldownStill from './band-pulldown.still.webp';
import bandPushdown from './band-pushdown.webp';
import bandPushdownStill from './band-pushdown.still.webp';
import bandRow from './band-row.webp';
import bandRowStill from './band-row.still.webp';
import bandSquat from './band-squat.webp';
import bandSquatStill from './band-squat.still.webp';
import barbellCurl from './barbell-curl.webp';
import barbellCurlStill from './barbell-curl.still.webp';
import barbellRow from './barbell-row.webp';
import barbellRowStill from './barbell-row.still.webp';
import bearCrawl from './bear-crawl.webp';
import bearCrawlStill from './bear-crawl.still.webp';
import benchPress from './bench-press.webp';
import benchPressStill from './bench-press.still.webp';
import birdDog from './bird-dog.webp';
import birdDogStill from './bird-dog.still.webp';
import bodyweightSquat from './bodyweight-squat.webp';
import bodyweightSquatStill from './bodyweight-squat.still.webp';
import bracedMarch from './braced-march.webp';
import bracedMarchStill from './braced-march.still.webp';
import bulgarianSplitSquat from './bulgarian-split-squat.webp';
import bulgarianSplitSquatStill from './bulgarian-split-squat.still.webp';
import cableCrunch from './cable-crunch.webp';
import cableCrunchStill from './cable-crunch.still.webp';
import cableFly from './cable-fly.webp';
import cableFlyStill from './cable-fly.still.webp';
import calfRaise from './calf-raise.webp';
import calfRaiseStill from './calf-raise.still.webp';
import chestSupportedRow from './chest-supported-row.webp';
import chestSupportedRowStill from './chest-supported-row.still.webp';
import chinUp from './chin-up.webp';
import chinUpStill from './chin-up.still.webp';
import deadBug from './dead-bug.webp';
import deadBugStill from './dead-bug.still.webp';
import deadlift from './deadlift.webp';
import deadliftStill from './deadlift.still.webp';
import declinePushUp from './decline-push-up.webp';
import declinePushUpStill from './decline-push-up.still.webp';
import dip from './dip.webp';
import dipStill from './dip.still.webp';
import doorframeRow from './doorframe-row.webp';
import doorframeRowStill from './doorframe-row.still.webp';
import dumbbellBenchPress from './dumbbell-bench-press.webp';
import dumbbellBenchPressStill from './dumbbell-bench-press.still.webp';
import dumbbellCurl from './dumbbell-curl.webp';
import dumbbellCurlStill from './dumbbell-curl.still.webp';
import dumbbellFloorPress from './dumbbell-floor-press.webp';
import dumbbellFloorPressStill from './dumbbell-floor-press.still.webp';
import dumbbellFly from './dumbbell-fly.webp';
import dumbbellFlyStill from './dumbbell-fly.still.webp';
import dumbbellGluteBridge from './dumbbell-glute-bridge.webp';
import dumbbellGluteBridgeStill from './dumbbell-glute-bridge.still.webp';
import dumbbellLunge from './dumbbell-lunge.webp';
import dumbbellLungeStill from './dumbbell-lunge.still.webp';
import dumbbellRomanianDeadlift from './dumbbell-romanian-deadlift.webp';
import dumbbellRomanianDeadliftStill from './dumbbell-romanian-deadlift.still.webp';
import dumbbellRow from './dumbbell-row.webp';
import dumbbellRowStill from './dumbbell-row.still.webp';
import dumbbellShoulderPress from './dumbbell-shoulder-press.webp';
import dumbbellShoulderPressStill from './dumbbell-shoulder-press.still.webp';
import facePull from './face-pull.webp';
import facePullStill from './face-pull.still.webp';
import farmerCarry from './farmer-carry.webp';
import farmerCarryStill from './farmer-carry.still.webp';
import frontSquat from './front-squat.webp';
import frontSquatStill from './front-squat.still.webp';
import gluteBridge from './glute-bridge.webp';
import gluteBridgeStill from './glute-bridge.still.webp';
import gobletSquat from './goblet-squat.webp';
import gobletSquatStill from './goblet-squat.still.webp';
import hammerCurl from './hammer-curl.webp';
import hammerCurlStill from './hammer-curl.still.webp';
import hamstringWalkout from './hamstring-walkout.webp';
import hamstringWalkoutStill from './hamstring-walkout.still.webp';
import hangingLegRaise from './hanging-leg-raise.webp';
import hangingLegRaiseStill from './hanging-leg-raise.still.webp';
import hipThrust from './hip-thrust.webp';
import hipThrustStill from './hip-thrust.still.webp';
import hollowHold from './hollow-hold.webp';
import hollowHoldStill from './hollow-hold.still.webp';
import inclineBenchPress from './incline-bench-press.webp';
import inclineBenchPressStill from './incline-bench-press.still.webp';
import inclineDumbbellPress from './incline-dumbbell-press.webp';
import inclineDumbbellPressStill from './incline-dumbbell-press.still.webp';
import inclinePushUp from './incline-push-up.webp';
import inclinePushUpStill from './incline-push-up.still.webp';
import invertedRow from './inverted-row.webp';
import invertedRowStill from './inverted-row.still.webp';
import kettlebellDeadlift from './kettlebell-deadlift.webp';
import kettlebellDeadliftStill from './kettlebell-deadlift.still.webp';
import kettlebellFloorPress from './kettlebell-floor-press.webp';
import kettlebellFloorPressStill from './kettlebell-floor-press.still.webp';
import kettlebellGobletSquat from './kettlebell-goblet-squat.webp';
import kettlebellGobletSquatStill from './kettlebell-goblet-squat.still.webp';
import kettlebellPress from './kettlebell-press.webp';
import kettlebellPressStill from './kettlebell-press.still.webp';
import kettlebellRow from './kettlebell-row.webp';
import kettlebellRowStill from './kettlebell-row.still.webp';
import kettlebellSwing from './kettlebell-swing.webp';
import kettlebellSwingStill from './kettlebell-swing.still.webp';
import latPulldown from './lat-pulldown.webp';
import latPulldownStill from './lat-pulldown.still.webp';
import lateralRaise from './lateral-raise.webp';
import lateralRaiseStill from './lateral-raise.still.webp';
import legCurl from './leg-curl.webp';
import legCurlStill from './leg-curl.still.webp';
import legExtension from './leg-extension.webp';
import legExtensionStill from './leg-extension.still.webp';
import legPress from './leg-press.webp';
import legPressStill from './leg-press.still.webp';
import machineCalfRaise from './machine-calf-raise.webp';
import machineCalfRaiseStill from './machine-calf-raise.still.webp';
import machineChestPress from './machine-chest-press.webp';
import machineChestPressStill from './machine-chest-press.still.webp';
import machineRow from './machine-row.webp';
import machineRowStill from './machine-row.still.webp';
import machineShoulderPress from './machine-shoulder-press.webp';
import machineShoulderPressStill from './machine-shoulder-press.still.webp';
import overheadPress from './overhead-press.webp';
import overheadPressStill from './overhead-press.still.webp';
import overheadTricepsExtension from './overhead-triceps-extension.webp';
import overheadTricepsExtensionStill from './overhead-triceps-extension.still.webp';
import pallofPress from './pallof-press.webp';
import pallofPressStill from './pallof-press.still.webp';
import pikePushUp from './pike-push-up.webp';
import pikePushUpStill from './pike-push-up.still.webp';
import plank from './plank.webp';
import plankStill from './plank.still.webp';
import preacherCurl from './preacher-curl.webp';
import preacherCurlStill from './preacher-curl.still.webp';
import proneWRaise from './prone-w-raise.webp';
import proneWRaiseStill from './prone-w-raise.still.webp';
import proneYRaise from './prone-y-raise.webp';
import proneYRaiseStill from './prone-y-raise.still.webp';
import pullUp from './pull-up.webp';
import pullUpStill from './pull-up.still.webp';
import pushUp from './push-up.webp';
import pushUpStill from './push-up.still.webp';
import reverseCrunch from './reverse-crunch.webp';
import reverseCrunchStill from './reverse-crunch.still.webp';
import reverseFly from './reverse-fly.webp';
import reverseFlyStill from './reverse-fly.still.webp';
import romanianDeadlift from './romanian-deadlift.webp';
import romanianDeadliftStill from './romanian-deadlift.still.webp';
import seatedCableRow from './seated-cable-row.webp';
import seatedCableRowStill from './seated-cable-row.still.webp';
import sidePlank from './side-plank.webp';
import sidePlankStill from './side-plank.still.webp';
import singleLegCalfRaise from './single-leg-calf-raise.webp';
import singleLegCalfRaiseStill from './single-leg-calf-raise.still.webp';
import singleLegGluteBridge from './single-leg-glute-bridge.webp';
import singleLegGluteBridgeStill from './single-leg-glute-bridge.still.webp';
import singleLegHinge from './single-leg-hinge.webp';
import singleLegHingeStill from './single-leg-hinge.still.webp';
import singleLegRomanianDeadlift from './single-leg-romanian-deadlift.webp';
import singleLegRomanianDeadliftStill from './single-leg-romanian-deadlift.still.webp';
import singleLegSquat from './single-leg-squat.webp';
import singleLegSquatStill from './single-leg-squat.still.webp';
import skullCrusher from './skull-crusher.webp';
import skullCrusherStill from './skull-crusher.still.webp';
import splitSquat from './split-squat.webp';
import splitSquatStill from './split-squat.still.webp';
import stepUp from './step-up.webp';
import stepUpStill from './step-up.still.webp';
import straightArmPulldown from './straight-arm-pulldown.webp';
import straightArmPulldownStill from './straight-arm-pulldown.still.webp';
import suitcaseCarry from './suitcase-carry.webp';
import suitcaseCarryStill from './suitcase-carry.still.webp';
import sumoDeadlift from './sumo-deadlift.webp';
import sumoDeadliftStill from './sumo-deadlift.still.webp';
import tricepsPushdown from './triceps-pushdown.webp';
import tricepsPushdownStill from './triceps-pushdown.still.webp';
import wallSit from './wall-sit.webp';
import wallSitStill from './wall-sit.still.webp';

/** By exercise id. */
export const DEMOS: Record<string, { animation: number; still: number }> = {
  'back-extension': { animation: backExtension, still: backExtensionStill },
  'back-squat': { animation: backSquat, still: backSquatStill },
  'bag-carry': { animation: bagCarry, still: bagCarryStill },
  'band-chest-press': { animation: bandChestPress, still: bandChestPressStill },
  'band-curl': { animation: bandCurl, still: bandCurlStill },
  'band-deadlift': { animation: bandDeadlift, still: bandDeadliftStill },
  'band-overhead-press': { animation: bandOverheadPress, still: bandOverheadPressStill },
  'band-pull-apart': { animation: bandPullApart, still: bandPullApartStill },
  'band-pulldown': { animation: bandPulldown, still: bandPulldownStill },
  'band-pushdown': { animation: bandPushdown, still: bandPushdownStill },
  'band-row': { animation: bandRow, still: bandRowStill },
  'band-squat': { animation: bandSquat, still: bandSquatStill },
  'barbell-curl': { animation: barbellCurl, still: barbellCurlStill },
  'barbell-row': { animation: barbellRow, still: barbellRowStill },
  'bear-crawl': { animation: bearCrawl, still: bearCrawlStill },
  'bench-press': { animation: benchPress, still: benchPressStill },
  'bird-dog': { animation: birdDog, still: birdDogStill },
  'bodyweight-squat': { animation: bodyweightSquat, still: bodyweightSquatStill },
  'braced-march': { animation: bracedMarch, still: bracedMarchStill },
  'bulgarian-split-squat': { animation: bulgarianSplitSquat, still: bulgarianSplitSquatStill },
  'cable-crunch': { animation: cableCrunch, still: cableCrunchStill },
  'cable-fly': { animation: cableFly, still: cableFlyStill },
  'calf-raise': { animation: calfRaise, still: calfRaiseStill },
  'chest-supported-row': { animation: chestSupportedRow, still: chestSupportedRowStill },
  'chin-up': { animation: chinUp, still: chinUpStill },
  'dead-bug': { animation: deadBug, still: deadBugStill },
  deadlift: { animation: deadlift, still: deadliftStill },
  'decline-push-up': { animation: declinePushUp, still: declinePushUpStill },
  dip: { animation: dip, still: dipStill },
  'doorframe-row': { animation: doorframeRow, still: doorframeRowStill },
  'dumbbell-bench-press': { animation: dumbbellBenchPress, still: dumbbellBenchPressStill },
  'dumbbell-curl': { animation: dumbbellCurl, still: dumbbellCurlStill },
  'dumbbell-floor-press': { animation: dumbbellFloorPress, still: dumbbellFloorPressStill },
  'dumbbell-fly': { animation: dumbbellFly, still: dumbbellFlyStill },
  'dumbbell-glute-bridge': { animation: dumbbellGluteBridge, still: dumbbellGluteBridgeStill },
  'dumbbell-lunge': { animation: dumbbellLunge, still: dumbbellLungeStill },
  'dumbbell-romanian-deadlift': {
    animation: dumbbellRomanianDeadlift,
    still: dumbbellRomanianDeadliftStill,
  },
  'dumbbell-row': { animation: dumbbellRow, still: dumbbellRowStill },
  'dumbbell-shoulder-press': {
    animation: dumbbellShoulderPress,
    still: dumbbellShoulderPressStill,
  },
  'face-pull': { animation: facePull, still: facePullStill },
  'farmer-carry': { animation: farmerCarry, still: farmerCarryStill },
  'front-squat': { animation: frontSquat, still: frontSquatStill },
  'glute-bridge': { animation: gluteBridge, still: gluteBridgeStill },
  'goblet-squat': { animation: gobletSquat, still: gobletSquatStill },
  'hammer-curl': { animation: hammerCurl, still: hammerCurlStill },
  'hamstring-walkout': { animation: hamstringWalkout, still: hamstringWalkoutStill },
  'hanging-leg-raise': { animation: hangingLegRaise, still: hangingLegRaiseStill },
  'hip-thrust': { animation: hipThrust, still: hipThrustStill },
  'hollow-hold': { animation: hollowHold, still: hollowHoldStill },
  'incline-bench-press': { animation: inclineBenchPress, still: inclineBenchPressStill },
  'incline-dumbbell-press': { animation: inclineDumbbellPress, still: inclineDumbbellPressStill },
  'incline-push-up': { animation: inclinePushUp, still: inclinePushUpStill },
  'inverted-row': { animation: invertedRow, still: invertedRowStill },
  'kettlebell-deadlift': { animation: kettlebellDeadlift, still: kettlebellDeadliftStill },
  'kettlebell-floor-press': { animation: kettlebellFloorPress, still: kettlebellFloorPressStill },
  'kettlebell-goblet-squat': {
    animation: kettlebellGobletSquat,
    still: kettlebellGobletSquatStill,
  },
  'kettlebell-press': { animation: kettlebellPress, still: kettlebellPressStill },
  'kettlebell-row': { animation: kettlebellRow, still: kettlebellRowStill },
  'kettlebell-swing': { animation: kettlebellSwing, still: kettlebellSwingStill },
  'lat-pulldown': { animation: latPulldown, still: latPulldownStill },
  'lateral-raise': { animation: lateralRaise, still: lateralRaiseStill },
  'leg-curl': { animation: legCurl, still: legCurlStill },
  'leg-extension': { animation: legExtension, still: legExtensionStill },
  'leg-press': { animation: legPress, still: legPressStill },
  'machine-calf-raise': { animation: machineCalfRaise, still: machineCalfRaiseStill },
  'machine-chest-press': { animation: machineChestPress, still: machineChestPressStill },
  'machine-row': { animation: machineRow, still: machineRowStill },
  'machine-shoulder-press': { animation: machineShoulderPress, still: machineShoulderPressStill },
  'overhead-press': { animation: overheadPress, still: overheadPressStill },
  'overhead-triceps-extension': {
    animation: overheadTricepsExtension,
    still: overheadTricepsExtensionStill,
  },
  'pallof-press': { animation: pallofPress, still: pallofPressStill },
  'pike-push-up': { animation: pikePushUp, still: pikePushUpStill },
  plank: { animation: plank, still: plankStill },
  'preacher-curl': { animation: preacherCurl, still: preacherCurlStill },
  'prone-w-raise': { animation: proneWRaise, still: proneWRaiseStill },
  'prone-y-raise': { animation: proneYRaise, still: proneYRaiseStill },
  'pull-up': { animation: pullUp, still: pullUpStill },
  'push-up': { animation: pushUp, still: pushUpStill },
  'reverse-crunch': { animation: reverseCrunch, still: reverseCrunchStill },
  'reverse-fly': { animation: reverseFly, still: reverseFlyStill },
  'romanian-deadlift': { animation: romanianDeadlift, still: romanianDeadliftStill },
  'seated-cable-row': { animation: seatedCableRow, still: seatedCableRowStill },
  'side-plank': { animation: sidePlank, still: sidePlankStill },
  'single-leg-calf-raise': { animation: singleLegCalfRaise, still: singleLegCalfRaiseStill },
  'single-leg-glute-bridge': { animation: singleLegGluteBridge, still: singleLegGluteBridgeStill },
  'single-leg-hinge': { animation: singleLegHinge, still: singleLegHingeStill },
  'single-leg-romanian-deadlift': {
    animation: singleLegRomanianDeadlift,
    still: singleLegRomanianDeadliftStill,
  },
  'single-leg-squat': { animation: singleLegSquat, still: singleLegSquatStill },
  'skull-crusher': { animation: skullCrusher, still: skullCrusherStill },
  'split-squat': { animation: splitSquat, still: splitSquatStill },
  'step-up': { animation: stepUp, still: stepUpStill },
  'straight-arm-pulldown': { animation: straightArmPulldown, still: straightArmPulldownStill },
  'suitcase-carry': { animation: suitcaseCarry, still: suitcaseCarryStill },
  'sumo-deadlift': { animation: sumoDeadlift, still: sumoDeadliftStill },
  'triceps-pushdown': { animation: tricepsPushdown, still: tricepsPushdownStill },
  'wall-sit': { animation: wallSit, still: wallSitStill },
};
