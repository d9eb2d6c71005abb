import { randomBytes } from 'node:crypto';

// A project for each test file: files run side by side, and no trigger fires unless a test runs it.
process.env.GCLOUD_PROJECT = `demo-${randomBytes(6).toString('hex')}`;
