// SEAT(transfer)
export const browserFiles = {};
