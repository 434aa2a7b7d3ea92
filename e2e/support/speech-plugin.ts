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
  /** Android lists voices whose data has not been downloaded, and then fails to speak with them. */
  notDownloaded = [];
  /** Every utterance that was started, with its voice. */
  said = [];
  /** Whether an utterance goes on until it is interrupted. Otherwise it ends at once. */
  isSlow = false;
  /** iOS reports no cancellation for an utterance that was stopped before it began. */
  hasBegun = true;
  isSpeaking = false;
  /** Resolvers of the calls that have not settled, oldest first. */
  #calls = [];
  #platform;

  constructor(platform) {
    this.#platform = platform;
  }

  get texts() {
    return this.said.map(({ text }) => text);
  }

  /** iOS resolves its oldest call, whichever utterance that was for. Android never has more than one. */
  finish() {
    this.isSpeaking = false;
    this.#calls.shift()?.();
  }

  /** Android forgets the interrupted call, so it never settles. */
  #interrupt() {
    if (this.#platform === 'android') this.#calls = [];
    if (this.isSpeaking && this.hasBegun) this.finish();
    this.isSpeaking = false;
  }

  #requireEngine() {
    if (!this.voices) throw new Error('Not yet initialized or not available on this device.');
  }

  methods = {
    getSupportedVoices: () => {
      if (!this.voices) throw new Error("Attempt to invoke interface method 'iterator()' on a null object reference");
      return { voices: this.voices };
    },
    speak: ({ text, lang = 'en-US', voice = -1, rate = 1 }) => {
      this.#requireEngine();
      if (!this.voices.some((listed) => listed.lang === lang)) throw new Error('This language is not supported.');
      this.#interrupt();
      const name = this.voices[voice]?.voiceURI;
      if (this.notDownloaded.includes(name)) throw new Error('Failed to read text.');
      this.said.push({ text, lang, voice: name, rate });
      this.isSpeaking = true;
      const call = new Promise((resolve) => this.#calls.push(resolve));
      if (!this.isSlow) this.finish();
      return call;
    },
    stop: () => {
      this.#requireEngine();
      this.#interrupt();
    },
  };
}
