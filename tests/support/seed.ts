import { configureGlobal } from 'fast-check';

// Property tests repeat exactly; SEED=n explores other cases.
configureGlobal({ seed: Number(process.env.SEED ?? 1689) });
