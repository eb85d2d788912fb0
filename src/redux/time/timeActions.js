import {createAction} from '@reduxjs/toolkit';

/** Encounters and buzzes that had expired at `payload`, a wall time, were deleted. */
export const recordsPurged = createAction('time/recordsPurged');

/** The times of all encounters and buzzes moved by `payload` milliseconds. */
export const recordTimesShifted = createAction('time/recordTimesShifted');
