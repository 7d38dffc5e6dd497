import which from 'which';

const names = ['chromium', 'chromium-browser', 'google-chrome'];

export const launchOptions = {
  executablePath:
    process.env.CHROMIUM_PATH ??
    names.map((name) => which.sync(name, { nothrow: true })).find(Boolean),
};
