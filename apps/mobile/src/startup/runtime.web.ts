// First, or Fast Refresh does not work.
import "@expo/metro-runtime";
// It installs what `import()` loads scripts with.
import "expo";
