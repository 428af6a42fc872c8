import { convert } from './convert';
import { failures } from './failures';
import { full } from './full';
import { imports } from './imports';
import { library } from './library';
import { ocr } from './ocr';
import { scanning } from './scanning';
import { settings } from './settings';
import { sheets } from './sheets';
import { slides } from './slides';
import { tools } from './tools';
import { viewer } from './viewer';
import { word } from './word';

/** Each starts on the Home of a fresh install. */
export const LEGS = {
  scanning,
  library,
  full,
  imports,
  tools,
  ocr,
  viewer,
  word,
  sheets,
  slides,
  convert,
  settings,
  failures,
};
