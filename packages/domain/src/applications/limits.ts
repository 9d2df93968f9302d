/** For one student. */
export const MAX_APPLICATIONS = 200;
/** On one timeline. Moving a status and finishing a step are allowed beyond it. */
export const MAX_EVENTS = 500;
/** On one application. The steps that a move brings are allowed beyond it. */
export const MAX_UNFINISHED_STEPS = 50;
/** On one offer. */
export const MAX_CONDITIONS = 20;

export const MAX_STEP_LENGTH = 200;
export const MAX_NOTE_LENGTH = 2000;

/** How much of its past an application brings along in a list. */
export const LISTED_EVENTS = 20;
export const LISTED_FINISHED_STEPS = 10;
