import path from 'node:path';

export const rootDirectory = path.resolve(__dirname, '../..');
export const devDirectory = path.join(rootDirectory, 'dev');
export const serverDirectory = path.join(rootDirectory, 'server');
