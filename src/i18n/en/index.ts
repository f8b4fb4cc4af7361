import { backup } from './backup';
import { common } from './common';
import { editor } from './editor';
import { home } from './home';
import { library } from './library';
import { recording } from './recording';
import { scan } from './scan';
import { settings } from './settings';
import { sharing } from './sharing';
import { subscription } from './subscription';
import { translation } from './translation';

export const en = {
  backup,
  common,
  editor,
  home,
  library,
  recording,
  scan,
  settings,
  sharing,
  subscription,
  translation,
} as const;
