import { z } from 'zod';

// The Content-Security-Policy forbids the `new Function` of zod's compiler.
z.config({ jitless: true });
