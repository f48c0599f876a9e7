export const PRINT_SERVER_HOST = '127.0.0.1';
export const PRINT_SERVER_PORT = 8083;
export const PRINT_URL = `http://${PRINT_SERVER_HOST}:${PRINT_SERVER_PORT}/print`;
