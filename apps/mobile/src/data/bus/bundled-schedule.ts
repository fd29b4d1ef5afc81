import type { BusSchedule } from '@campus/domain/bus/schedule';

import bundledSchedule from '../../../assets/bundled/bus-schedule.json';

export const BUNDLED_BUS_SCHEDULE: BusSchedule = bundledSchedule;
