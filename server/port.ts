export const TABLE_SERVER_PORT = 8787;
