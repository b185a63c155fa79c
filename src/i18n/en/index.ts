import animals from './animals.json';
import breeding from './breeding.json';
import care from './care.json';
import common from './common.json';
import data from './data.json';
import detail from './detail.json';
import documents from './documents.json';
import enclosures from './enclosures.json';
import extensions from './extensions.json';
import genetics from './genetics.json';
import help from './help.json';
import home from './home.json';
import importText from './import.json';
import inventory from './inventory.json';
import labels from './labels.json';
import legal from './legal.json';
import lineage from './lineage.json';
import privacy from './privacy.json';
import reports from './reports.json';
import sales from './sales.json';
import settings from './settings.json';
import signIn from './sign-in.json';
import subscription from './subscription.json';
import sync from './sync.json';
import tasks from './tasks.json';

export const en = {
  animals,
  breeding,
  care,
  common,
  data,
  detail,
  documents,
  enclosures,
  extensions,
  genetics,
  help,
  home,
  import: importText,
  inventory,
  labels,
  legal,
  lineage,
  privacy,
  reports,
  sales,
  settings,
  signIn,
  subscription,
  sync,
  tasks,
};
