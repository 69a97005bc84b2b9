// SEAT(native): route name -> screen component
export const aboutRoutes = {};
