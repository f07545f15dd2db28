// A browser's TextDecoder knows every encoding that the timesheet reader asks for.
export {};
