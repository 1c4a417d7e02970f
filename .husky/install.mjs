// `npm ci --omit=dev` sets this, and leaves husky out.
if (process.env.NODE_ENV !== 'production') (await import('husky')).default();
