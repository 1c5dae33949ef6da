/**
 * The adapters that an entry point passes to `<App platform={...} />`.
 *
 * @typedef {object} Platform
 * @property {Config} config
 * @property {TokenStore} tokenStore
 * @property {KeyValueStorage} storage
 * @property {Network} network
 * @property {Device} device
 * @property {Permissions} permissions
 * @property {Location} location
 * @property {Images} images
 * @property {Files} files
 * @property {Recorder} recorder
 * @property {Player} player
 * @property {Billing} billing
 * @property {PushService} [push] Absent when the build shows no system notifications.
 * @property {Views} views
 */

/**
 * @typedef {object} Config
 * @property {string} serverUrl Origin of the server, without a trailing slash.
 * @property {string[]} linkPrefixes URL prefixes that open the app. Empty disables deep links.
 */

/**
 * @typedef {object} TokenStore
 * @property {() => Promise<string | null>} getToken
 * @property {(token: string) => Promise<void>} setToken
 * @property {() => Promise<void>} clearToken
 */

/**
 * The subset of AsyncStorage that the app uses.
 *
 * @typedef {object} KeyValueStorage
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 * @property {() => Promise<string[]>} getAllKeys
 * @property {(keys: string[]) => Promise<void>} removeMany
 */

/**
 * @typedef {object} Network
 * @property {(listener: (isConnected: boolean) => void) => () => void} watchConnectivity
 *   Calls `listener` with the current value and on each change. Returns the unsubscribe function.
 * @property {(url: string) => WebSocket} openSocket
 * @property {string | Function} httpAdapter The axios `adapter` option.
 */

/**
 * @typedef {object} Device
 * @property {() => Promise<{id: string, model: string, appVersion: string}>} getDetails
 * @property {() => {languageCodes: string[], countryCode: string}} getLocale
 *   ISO 639-1 codes in order of preference, and the ISO 3166-1 region.
 * @property {(isRightToLeft: boolean) => void} setLayoutDirection
 *   Makes `I18nManager.isRTL` equal `isRightToLeft`. A phone restarts the app when it changes.
 * @property {(text: string) => void} copyText
 */

/**
 * @typedef {'camera' | 'microphone' | 'location'} PermissionName
 * @typedef {'granted' | 'denied' | 'blocked'} PermissionStatus `denied` can still be requested.
 *
 * @typedef {object} Permissions
 * @property {(name: PermissionName) => Promise<PermissionStatus>} checkPermission
 * @property {(name: PermissionName) => Promise<PermissionStatus>} requestPermission
 * @property {() => Promise<void>} openSystemSettings
 */

/**
 * @typedef {object} Location
 * @property {() => Promise<{lat: number, lng: number}>} getApproximatePosition
 *   Never prompts. Rejects when no position is available within 10 seconds.
 */

/**
 * @typedef {{uri: string, mimeType: string}} LocalFile
 *
 * @typedef {object} Images
 * @property {(options: {limit: number}) => Promise<LocalFile[]>} pickFromLibrary
 *   Resolves to an empty array when the picker is cancelled.
 * @property {(uri: string, options: {maxEdge: number, quality: number}) =>
 *   Promise<LocalFile & {byteCount: number}>} resizeImage
 *   Writes an upright JPEG and never scales up. `quality` is 1 to 100.
 * @property {(urls: string[]) => void} prefetchImages
 * @property {() => Promise<void>} clearImageCache
 */

/**
 * App-private files that survive a restart and are excluded from backups.
 *
 * @typedef {object} Files
 * @property {(fileName: string, sourceUri: string) => Promise<string>} saveFile Returns the URI.
 * @property {(fileName: string, url: string) => Promise<string>} downloadFile
 *   Returns the URI. Rejects and stores nothing unless the response is a complete 200.
 * @property {(fileName: string) => Promise<string | null>} getFileUri
 * @property {(fileName: string) => Promise<void>} deleteFile Ignores a missing file.
 * @property {() => Promise<void>} deleteAllFiles Also deletes captures and recordings.
 * @property {(file: LocalFile) => Promise<unknown>} createUploadPart A `FormData` value.
 */

/**
 * @typedef {object} Recorder
 * @property {(onProgress: (progress: {elapsedMs: number, level: number}) => void) =>
 *   Promise<void>} startRecording Reports every 100 ms. `level` is 0 to 1.
 * @property {() => Promise<LocalFile | null>} stopRecording Null when nothing was recorded.
 */

/**
 * Plays one file at a time.
 *
 * @typedef {object} Player
 * @property {(uri: string, options: {positionMs: number, rate: number,
 *   onProgress: (positionMs: number) => void, onEnd: () => void}) => Promise<void>} startPlayback
 * @property {() => Promise<void>} stopPlayback Does nothing when idle.
 * @property {(positionMs: number) => Promise<void>} seekPlayback
 * @property {(rate: number) => Promise<void>} setPlaybackRate
 */

/**
 * `purchase` and `restore` reject with an error whose `code` is `purchase_cancelled`,
 * `purchase_pending`, `purchase_failed` or `store_unavailable`.
 *
 * @typedef {{id: string, displayPrice: string}} Product
 * @typedef {{store: string, payload: string}} Receipt
 *   `payload` is the signed transaction (`apple`) or the purchase token (`google`).
 *
 * @typedef {object} Billing
 * @property {() => Promise<Product[]>} getProducts
 * @property {(id: string, options: {accountId: string}) => Promise<Receipt>} purchase
 * @property {() => Promise<Receipt[]>} restore May prompt for the store's credentials.
 * @property {() => Promise<Receipt[]>} entitlements Current subscriptions. Never prompts.
 */

/**
 * @typedef {{id: string, title: string, body: string, data: Record<string, string>}} Notification
 *
 * @typedef {object} PushService
 * @property {() => Promise<void>} register
 * @property {(callback: (notification: Notification) => void) => () => void} onMessage
 *   Calls `callback` when a notification is opened. Returns the unsubscribe function.
 * @property {(notification: Notification) => Promise<void>} show
 */

/**
 * @typedef {object} Views
 * @property {Function} Gradient Props of react-native-linear-gradient: `colors`, `locations`,
 *   `start`, `end` and any View prop.
 * @property {Function} CachedImage `{uri, isPrivate, resizeMode, style, accessibilityLabel,
 *   onError}`. With `isPrivate`, the image is never written to disk.
 * @property {Function} DatePicker `{value, initialValue, minimum, maximum, locale, label,
 *   confirmLabel, onConfirm, onDismiss}`. Dates are Gregorian `YYYY-MM-DD`; `value` may be null.
 *   Mounted while a date is being chosen: inside a sheet, except on Android, where it is a dialog.
 * @property {Function} Viewfinder `{ref, facing: 'front' | 'back', style, onReady, onError}`.
 *   `ref.current.capturePhoto()` resolves to a LocalFile.
 * @property {Function | null} RadiusMap `{center: {lat, lng}, radiusKm, strokeColor, fillColor,
 *   style, accessibilityLabel}`. Null in a build without a Maps key.
 */
