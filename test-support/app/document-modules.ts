jest.mock('expo-file-system', () => {
  const { device, failIfBroken } = require('./device');
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    get exists() {
      failIfBroken('files');
      return [...device.files.keys()].some((uri) => uri.startsWith(this.uri));
    }
    create() {}
    write(content) {
      device.files.set(this.uri, content);
    }
    delete() {
      for (const uri of device.files.keys())
        if (uri.startsWith(this.uri)) device.files.delete(uri);
    }
    async move(target) {
      target.write(device.files.get(this.uri));
      this.delete();
    }
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'cache' } };
});

jest.mock('expo-print', () => {
  const { device } = require('./device');
  return {
    printAsync: async ({ html }) => void device.printed.push(html),
    async printToFileAsync({ html }) {
      device.files.set('cache/Print/made.pdf', html);
      return { uri: 'cache/Print/made.pdf' };
    },
  };
});

jest.mock('expo-sharing', () => {
  const { device } = require('./device');
  return {
    shareAsync: async (uri) => void device.shared.push(device.files.get(uri)),
  };
});
