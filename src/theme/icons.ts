import createIconSet from '@expo/vector-icons/createIconSet';

import glyphs from '../../assets/icons/glyphs.json';
import font from '../../assets/icons/icons.ttf';

/** The MaterialCommunityIcons that the app uses. After naming another, run `npm run icons`. */
export const IconSet = createIconSet(glyphs, 'dakko-icons', font);

export type IconName = keyof typeof glyphs;
