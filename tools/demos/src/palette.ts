/** The app's card colour, so that a demo shows no edge on a card. */
export const BACKDROP = '#141A22';
/** The mat glows a little, so that shadows on it stay lighter than the backdrop. */
export const MAT = { color: '#232B37', emissive: '#161D27' };

export const FIGURE = {
  skin: '#DCE3EC',
  top: '#8394AD',
  shorts: '#4F5F79',
  hair: '#3D4A5E',
  eye: '#A3AEBD',
  shoe: '#566781',
  sole: '#F2F5F8',
  working: '#35D0BA',
  workingEdge: '#1E9C8C',
};

export const FINISHES = {
  skin: FIGURE.skin,
  steel: '#C3CDDA',
  iron: '#687994',
  weight: '#6E90CB',
  plate: '#4B6491',
  frame: '#4D5B70',
  pad: '#66768F',
  band: '#FFA665',
  wood: '#9C8468',
  cloth: '#6E90CB',
  wall: '#414E62',
  marking: '#4A586D',
};
export type Finish = keyof typeof FINISHES;
