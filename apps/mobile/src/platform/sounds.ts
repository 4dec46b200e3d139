export type Signal = 'good' | 'bad';

export const SOUNDS: Record<Signal, number> = {
  good: require('../../assets/captain/good.wav'),
  bad: require('../../assets/captain/bad.wav'),
};
