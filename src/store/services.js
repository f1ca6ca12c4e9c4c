// What the store needs of the device. `src/services` has the real ones, and tests bring their own.

/**
 * The part of AsyncStorage that the journal uses.
 * @typedef {object} Storage
 * @property {() => Promise<readonly string[]>} getAllKeys
 * @property {(keys: string[]) => Promise<readonly (readonly [string, string | null])[]>} multiGet
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, text: string) => Promise<void>} setItem
 * @property {(keys: string[]) => Promise<void>} multiRemove
 */

/**
 * @typedef {object} Clock
 * @property {() => number} now Milliseconds since 1970.
 * @property {(instant: number) => number} offsetAt The minutes by which the device's time zone is then ahead of UTC.
 * @property {() => string | null} zone Its name.
 * @property {(zone: string, instant: number) => number | null} offsetIn Null if the device does not know that zone.
 */

/**
 * @typedef {object} CopyFile
 * @property {() => Promise<string | null>} read Null if there is none.
 * @property {(text: string) => Promise<void>} replace A kill leaves the old text or the new.
 */

/**
 * @typedef {object} Files
 * @property {(name: string, text: string, type: 'json' | 'csv') => Promise<void>} save Offers a file to the user.
 *   Whether they kept it cannot be known.
 * @property {(name: string, html: string) => Promise<void>} print An A4 page: a PDF to share, or a browser's print dialog.
 * @property {() => Promise<{ size: number, text: () => Promise<string> } | null>} pick Null if cancelled.
 */

/** @typedef {() => void} Unsubscribe */

/** `unasked`: the system's own prompt can still be shown. @typedef {'granted' | 'unasked' | 'denied' | 'unsupported'} Permission */
/** @typedef {import('@ibadet/core/domain/reminders/plan.js').Reminder & { title: string, body: string, isTimed: boolean }} Notice */
/** `onTap` hears the tap that started the app too. `onPrayed` means that the inbox has something new.
 * @typedef {{ onTap: (id: string) => void, onPrayed: () => void }} NoticeListeners */

/**
 * The device's notifications.
 * @typedef {object} Notifier
 * @property {number} capacity How many can be pending.
 * @property {() => Promise<Permission>} readPermission
 * @property {() => Promise<Permission>} askPermission
 * @property {() => Promise<string[]>} pendingIds
 * @property {(notice: Notice) => Promise<unknown>} schedule It replaces one with the same id.
 * @property {(id: string) => Promise<unknown>} cancel
 * @property {() => Promise<string[]>} shownIds
 * @property {(id: string) => Promise<unknown>} dismiss
 * @property {(listeners: NoticeListeners) => Unsubscribe} listen
 * @property {{ list: () => Promise<string[]>, remove: (id: string) => Promise<unknown> }} inbox The ids whose "Kıldım" was tapped.
 * @property {(task: () => Promise<unknown>) => void} [onPrayedInBackground] On Android, which runs it with no screen.
 * @property {{ areAllowed: () => Promise<boolean>, ask: () => Promise<void> }} [exactAlarms] On Android.
 * @property {boolean} [mayLoseAlarms] What is listed as pending at launch may never come.
 * @property {() => void} [openSystemSettings]
 */

/** @typedef {{ method?: 'GET' | 'POST' | 'DELETE', token?: string, device?: string, body?: object }} RequestOptions */
/** @typedef {{ status: number, header: (name: string) => string | null, json: unknown }} Reply */

/** @typedef {{ uid: string, email: string, getToken: (refresh: boolean) => Promise<string> }} User */
/** @typedef {'cancelled' | 'refused' | 'offline' | 'notLoaded' | 'noPlayServices' | 'popupBlocked' | 'otherAccount'} SignInFailure */
/** @typedef {import('@ibadet/core/journal/kinds/account.js').Provider} Provider */
/**
 * @template Value
 * @typedef {Promise<import('@ibadet/core/domain/input/typedInput.js').Parsed<Value, SignInFailure>>} Attempt
 */
/**
 * @typedef {object} Auth
 * @property {Provider[]} providers
 * @property {() => Attempt<unknown>} [preparePopup] In browsers. It contacts Google, and must end before the tap that signs in.
 * @property {(provider: Provider, trialEmail?: string) => Attempt<User>} signIn
 * @property {(provider: Provider, trialEmail?: string) => Attempt<{ uid: string, remove: () => Promise<unknown> }>} confirm
 *   Signs in once more, since Firebase removes a user only just after that.
 * @property {() => Promise<User | null>} currentUser
 * @property {() => Promise<unknown>} signOut
 */

/**
 * The phone's own face, finger or passcode.
 * @typedef {object} Lock
 * @property {(words: { prompt: string, cancel: string }) => Promise<'owner' | 'notOwner' | 'noScreenLock'>} ask
 * @property {() => Unsubscribe} hidePicture From the app switcher.
 */

/**
 * @typedef {object} Services
 * @property {Storage} storage
 * @property {Clock} clock
 * @property {Files} files
 * @property {Notifier} notifier
 * @property {(path: string, options?: RequestOptions) => Promise<Reply>} request To the app's own server. It
 *   rejects if there is no answer within 10 s.
 * @property {(text: string) => Promise<string>} sha256 In hex.
 * @property {Auth} [auth] If the build has Firebase's settings.
 * @property {(listener: () => void) => Unsubscribe} [onOnline]
 * @property {(listener: () => void, ms: number) => Unsubscribe} setTimer For sync, which tests run through days.
 * @property {() => string} makeId
 * @property {(error: unknown) => void} logError
 * @property {(listener: (isInFront: boolean) => void) => Unsubscribe} onAppStateChange
 * @property {CopyFile} [copyFile] On phones.
 * @property {(name: string) => CopyFile} [shelfFile] On phones: the second copy of a journal that is set aside.
 * @property {() => void} [confirmByTouch] On phones.
 * @property {(listener: (key: string, text: string | null) => void) => Unsubscribe} [onOtherTabWrite]
 * @property {() => void} [keepAppOffline] In browsers, which must store the app's own files.
 * @property {Lock} [lock] On phones.
 * @property {() => Promise<boolean>} [askToKeepStorage] In browsers, which may erase a site's data. False if this one still may.
 */

export {};
