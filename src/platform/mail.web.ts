// A browser cannot tell whether anything takes a mailto link, so it acts as a phone with no mail app.
export const composeMail = async () => false;
