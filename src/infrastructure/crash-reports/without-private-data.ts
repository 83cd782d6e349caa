import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';
import { Platform } from 'react-native';

export const REQUEST_CATEGORY = 'failed-request';

/** Sentry's parser also takes lines of a message for frames: `born 01/05/1950` becomes the file `/05/1950`. */
const isPlaceInCode = ({ filename = '', lineno, colno }: StackFrame): boolean =>
  /\.([cm]?js|tsx?|(js)?bundle)$/.test(filename) &&
  lineno !== undefined &&
  colno !== undefined;

function kindAndPlace({
  type = '',
  mechanism,
  stacktrace,
}: Exception): Exception {
  return {
    type: /^([A-Z][A-Za-z]*)?(Error|Exception|Rejection)$/.test(type)
      ? type
      : 'Error',
    value: 'Message withheld',
    mechanism: mechanism && {
      type: mechanism.type,
      handled: mechanism.handled,
    },
    stacktrace: {
      frames: stacktrace?.frames
        ?.filter(isPlaceInCode)
        .map(({ filename, function: name, lineno, colno, in_app }) => ({
          filename,
          function: name,
          lineno,
          colno,
          in_app,
        })),
    },
  };
}

/**
 * Builds the report afresh from parts that cannot hold a member's data. An error's message may quote anything, and
 * no pattern can recognize a drug name, so messages are never sent.
 */
export function withoutPrivateData(event: ErrorEvent): ErrorEvent {
  const { event_id, timestamp, level, platform, release, environment, sdk } =
    event;
  return {
    type: undefined,
    event_id,
    timestamp,
    level,
    platform,
    release,
    environment,
    sdk,
    tags: { os: Platform.OS },
    exception: { values: event.exception?.values?.map(kindAndPlace) },
    breadcrumbs: event.breadcrumbs?.filter(
      ({ category }) => category === REQUEST_CATEGORY,
    ),
  };
}
