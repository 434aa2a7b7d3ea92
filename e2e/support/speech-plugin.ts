const voice = (voiceURI, lang, localService) => ({ voiceURI, name: voiceURI, lang, localService, default: false });

/** Stands in for the text-to-speech plugin's Java and Swift halves, and the engine behind them. */
export class Speech {
  /** Sorted by name, as Android gives them. Null while the engine has not started, or if there is none. */
  voices = [
    voice('en-us-x-sfg-local', 'en-US', true),
    voice('es-es-x-eea-network', 'es-ES', false),
    voice('es-es-x-eed-local', 'es-ES', true),
    voice('es-us-x-sfb-local', 'es-US', true),
  ];
  /** Android lists a voice whose data has not been downloaded, and then fails to speak. */
  isBroken = false;
  /** Every utterance that was started, with its voice. */
  said = [];
  /** Whether an utterance goes on until it is interrupted. Otherwise it ends at once. */
  isSlow = false;
  #finish = null;
  #platform;

  constructor(platform) {
    this.#platform = platform;
  }

  get isSpeaking() {
    return this.#finish !== null;
  }

  get texts() {
    return this.said.map(({ text }) => text);
  }

  /** iOS resolves the interrupted call. Android forgets it, so it never settles. */
  #interrupt() {
    if (this.#platform === 'ios') this.#finish?.();
    this.#finish = null;
  }

  #requireEngine() {
    if (!this.voices) throw new Error('Not yet initialized or not available on this device.');
  }

  methods = {
    getSupportedVoices: () => {
      if (!this.voices) throw new Error("Attempt to invoke interface method 'iterator()' on a null object reference");
      return { voices: this.voices };
    },
    speak: ({ text, lang = 'en-US', voice = -1 }) => {
      this.#requireEngine();
      if (!this.voices.some((listed) => listed.lang === lang)) throw new Error('This language is not supported.');
      this.#interrupt();
      if (this.isBroken) throw new Error('Failed to read text.');
      this.said.push({ text, lang, voice: this.voices[voice]?.voiceURI });
      return this.isSlow ? new Promise((resolve) => (this.#finish = resolve)) : undefined;
    },
    stop: () => {
      this.#requireEngine();
      this.#interrupt();
    },
  };
}
