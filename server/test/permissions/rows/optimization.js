export default {
  'POST /routes/optimize': ['routes.plan'],
  'POST /routes/calculate-distance': ['routes.plan'],
  'POST /routes/optimize-fleet': ['routes.plan'],
};
