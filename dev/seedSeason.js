// SEAT(sessions): called by the preview's control with the app runtime
export async function seedSeason() {}
