import bell from 'lucide-react-native/icons/bell';
import work from 'lucide-react-native/icons/briefcase-business';
import calendar from 'lucide-react-native/icons/calendar-days';
import absence from 'lucide-react-native/icons/calendar-off';
import chart from 'lucide-react-native/icons/chart-column';
import check from 'lucide-react-native/icons/check';
import down from 'lucide-react-native/icons/chevron-down';
import left from 'lucide-react-native/icons/chevron-left';
import right from 'lucide-react-native/icons/chevron-right';
import up from 'lucide-react-native/icons/chevron-up';
import checked from 'lucide-react-native/icons/circle-check';
import help from 'lucide-react-native/icons/circle-question-mark';
import account from 'lucide-react-native/icons/circle-user-round';
import clock from 'lucide-react-native/icons/clock';
import cloud from 'lucide-react-native/icons/cloud';
import coffee from 'lucide-react-native/icons/coffee';
import download from 'lucide-react-native/icons/download';
import differs from 'lucide-react-native/icons/equal-not';
import sheet from 'lucide-react-native/icons/file-spreadsheet';
import file from 'lucide-react-native/icons/file-text';
import candle from 'lucide-react-native/icons/flame';
import home from 'lucide-react-native/icons/house';
import info from 'lucide-react-native/icons/info';
import language from 'lucide-react-native/icons/languages';
import list from 'lucide-react-native/icons/list';
import place from 'lucide-react-native/icons/map-pin';
import minus from 'lucide-react-native/icons/minus';
import edit from 'lucide-react-native/icons/pencil';
import tax from 'lucide-react-native/icons/percent';
import play from 'lucide-react-native/icons/play';
import add from 'lucide-react-native/icons/plus';
import receipt from 'lucide-react-native/icons/receipt-text';
import repeat from 'lucide-react-native/icons/repeat';
import search from 'lucide-react-native/icons/scan-search';
import settings from 'lucide-react-native/icons/settings';
import share from 'lucide-react-native/icons/share-2';
import star from 'lucide-react-native/icons/sparkle';
import stop from 'lucide-react-native/icons/square';
import trash from 'lucide-react-native/icons/trash-2';
import alert from 'lucide-react-native/icons/triangle-alert';
import upload from 'lucide-react-native/icons/upload';
import close from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';

import { direction } from '../messages';
import { useTheme, type Color } from './theme';

const icons = {
  absence,
  account,
  add,
  alert,
  bell,
  calendar,
  candle,
  chart,
  check,
  checked,
  clock,
  close,
  cloud,
  coffee,
  differs,
  down,
  download,
  edit,
  file,
  help,
  home,
  info,
  language,
  list,
  minus,
  place,
  play,
  receipt,
  repeat,
  search,
  settings,
  share,
  sheet,
  star,
  stop,
  tax,
  trash,
  up,
  upload,
  work,
};

/** `back` and `forward` follow the direction of reading. */
export type IconName = keyof typeof icons | 'back' | 'forward';

export const Icon = memo(function Icon({
  name,
  color = 'accent',
  size = 22,
}: {
  name: IconName;
  color?: Color;
  size?: number;
}): ReactElement {
  const pointsLeft = (name === 'forward') === (direction() === 'rtl');
  const Shape = name === 'back' || name === 'forward' ? (pointsLeft ? left : right) : icons[name];
  return <Shape aria-hidden color={useTheme()[color]} size={size} style={{ flexShrink: 0 }} />;
});
