// SEAT(circuit): route name -> screen component
export const compareRoutes = {};
