import animals from './animals.json';
import care from './care.json';
import common from './common.json';
import detail from './detail.json';
import enclosures from './enclosures.json';
import inventory from './inventory.json';
import signIn from './sign-in.json';
import subscription from './subscription.json';
import sync from './sync.json';
import tasks from './tasks.json';

export const en = {
  animals,
  care,
  common,
  detail,
  enclosures,
  inventory,
  signIn,
  subscription,
  sync,
  tasks,
};
