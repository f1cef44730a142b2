import { AverageScreen } from './average/average-screen.tsx';
import { WhatIfScreen } from './what-if/what-if-screen.tsx';

export const screens = { AverageScreen, WhatIfScreen };
