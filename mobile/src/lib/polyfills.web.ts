// Browsers need none.
export {};
