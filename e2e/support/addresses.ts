export const APP_PORT = Number(process.env.PORT ?? 8091);
/** The dev entry looks for the API one port above its own. */
export const API_PORT = APP_PORT + 1;

export const APP_URL = `http://localhost:${APP_PORT}`;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
