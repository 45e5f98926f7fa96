/** The app's card colour, so that a demo shows no edge on a card. */
export const BACKDROP = '#141A22';
export const FLOOR = '#27303D';

export const FIGURE = {
  skin: '#DCE3EC',
  top: '#8394AD',
  shorts: '#4F5F79',
  hair: '#3D4A5E',
  eye: '#8794A6',
  shoe: '#566781',
  sole: '#F2F5F8',
  working: '#35D0BA',
  workingEdge: '#1E9C8C',
};

export const FINISHES = {
  skin: FIGURE.skin,
  steel: '#C3CDDA',
  iron: '#687994',
  plate: '#485770',
  frame: '#4D5B70',
  pad: '#66768F',
  band: '#FFA665',
  wood: '#9C8468',
  cloth: '#A3A6FF',
  wall: '#303B4B',
  marking: '#4A586D',
};
export type Finish = keyof typeof FINISHES;
