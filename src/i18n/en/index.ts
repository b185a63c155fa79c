import animals from './animals.json';
import common from './common.json';

export const en = {
  animals,
  common,
};
