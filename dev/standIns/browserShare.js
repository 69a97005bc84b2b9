// SEAT(transfer)
export const browserShare = {};
