// SEAT(trackinfo): route name -> screen component
export const trackInfoRoutes = {};
