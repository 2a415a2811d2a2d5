import {toTimestamp} from '../models/time';
import type {Clock} from './types';

export const systemClock: Clock = {
  getTimestamp: () => toTimestamp(new Date()),
};
