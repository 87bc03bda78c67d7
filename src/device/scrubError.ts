// Removes private data from crash reports. An error's message may contain anything, and an axios
// error's properties contain the key, the URL and the area. So each report is rebuilt from the two
// parts known to be safe: the error's type and its stack frames.

type Frame = { methodName: string; file: string; lineNumber: number; column: number };

/** What React Native hands to its native side for an error. */
export type NativeReport = {
  id: number;
  isFatal: boolean;
  name: string | null;
  message: string;
  originalMessage: string | null;
  componentStack: string | null;
  stack: Frame[];
  extraData?: { rawStack?: unknown };
};

const ERROR_TYPE = /^[A-Za-z]{0,40}(Error|Exception)$/;

// Matches "at load (address at /…/main.jsbundle:1:2345)". The folder is not captured, because on
// iOS it identifies the install.
const FRAME =
  /^\s+at ([\w$.<>?]+) \((?:address at )?(?:.*\/)?([\w.-]+\.(?:bundle|jsbundle|[jt]sx?)):(\d+):(\d+)\)$/;

function safeType(name: unknown): string {
  return typeof name === 'string' && ERROR_TYPE.test(name) ? name : 'Error';
}

function safeFrames(stack: unknown, message: unknown): Frame[] {
  if (typeof stack !== 'string') return [];
  // A stack starts with the message, whose own lines could look like frames.
  const lines = (typeof message === 'string' ? stack.replace(message, '') : stack).split('\n');
  return lines.flatMap((line) => {
    const [, methodName, file, lineNumber, column] = FRAME.exec(line) ?? [];
    if (!methodName || !file) return [];
    return { methodName, file, lineNumber: Number(lineNumber), column: Number(column) };
  });
}

function buildError(type: string, frames: Frame[]): Error {
  const lines = frames.map((f) => `    at ${f.methodName} (${f.file}:${f.lineNumber}:${f.column})`);
  // Crashlytics sends the message and not the name, so the type stands in as the message.
  return Object.assign(new Error(type), { name: type, stack: [type, ...lines].join('\n') });
}

/** Must never throw: if an error handler throws, React Native reports the raw error. */
export function scrubError(thrown: unknown): Error {
  try {
    const { name, stack, message } = thrown as Partial<Error>;
    return buildError(safeType(name), safeFrames(stack, message));
  } catch {
    return buildError('Error', []);
  }
}

export function scrubNativeReport(report: NativeReport): NativeReport {
  const type = safeType(report.name);
  return {
    id: report.id,
    isFatal: report.isFatal,
    name: type,
    message: type,
    originalMessage: null,
    componentStack: null,
    stack: safeFrames(report.extraData?.rawStack, report.originalMessage ?? report.message),
  };
}
