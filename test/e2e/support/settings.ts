import { loadEnvironmentFile } from '../../../scripts/environment';

loadEnvironmentFile();

export const {
  E2E_DATABASE_URL = 'postgresql:///boltyard_e2e',
  E2E_API_PORT = '8100',
  E2E_PREVIEW_PORT = '5273',
} = process.env;

export const API_URL = `http://localhost:${E2E_API_PORT}`;
export const PREVIEW_URL = `http://localhost:${E2E_PREVIEW_PORT}`;
