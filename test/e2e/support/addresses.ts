/** The suite listens on E2E_PORT and the next port. */
export const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 8300);
export const API_PORT = PREVIEW_PORT + 1;

export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

/** The server, which also serves the web app. */
export const API_URL = `http://127.0.0.1:${API_PORT}`;
