// SEAT(sessions): route name -> screen component
export const sessionRoutes = {};
