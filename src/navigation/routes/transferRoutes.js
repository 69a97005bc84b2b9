// SEAT(transfer): route name -> screen component
export const transferRoutes = {};
