// The web export makes a file for each set of routes that share code, which comes to over 200 files.
// Routes that import this reach all the others, and so share one. It runs none of them.
if (process.env.EXPO_OS === "web") require.context("../app", true, /\.tsx$/);
