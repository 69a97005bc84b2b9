// SEAT(drive): route name -> screen component
export const settingsRoutes = {};
