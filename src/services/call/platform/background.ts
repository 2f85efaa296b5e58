// On iOS, the `audio` background mode in app.json is all that a call needs.

export async function prepareSystem(_untilCallEnds: Promise<void>): Promise<void> {}

export async function claimMicrophone(): Promise<void> {}
