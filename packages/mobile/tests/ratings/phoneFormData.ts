// Installs the phone's FormData, which takes a file as `{uri, name, type}`. Import it before axios,
// which reads the global once, when it loads.
globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
