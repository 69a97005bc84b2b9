// SEAT(learn): route name -> screen component
export const learnRoutes = {};
