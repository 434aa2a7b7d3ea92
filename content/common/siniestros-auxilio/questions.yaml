- id: accidentes-020
  section: Resumen
  text: No socorrer a un herido desamparado y en peligro manifiesto y grave, pudiendo hacerlo sin riesgo propio ni ajeno, es...
  options:
    - wrong: una infracción administrativa, pero no un delito.
    - right: un delito, aunque no se haya causado el accidente.
    - wrong: un delito únicamente para quien causó el accidente.
  explanation: >-
    Es el delito de omisión del deber de socorro, que puede cometer cualquier persona. Haber causado el
    accidente agrava la pena. Quien no pueda socorrer sin ponerse en peligro debe pedir ayuda con
    urgencia.
  sources: [CP art. 195.1, CP art. 195.2, CP art. 195.3]

- id: accidentes-023
  section: Resumen
  text: Al maniobrar con su motocicleta daña un turismo estacionado cuyo dueño no está. ¿Qué está obligado a hacer?
  options:
    - wrong: Esperar allí hasta que vuelva el dueño.
    - wrong: Nada, si los daños son de poca importancia.
    - right: Hacerle llegar cuanto antes su nombre y dirección.
  explanation: >-
    Cuando solo hay daños materiales y el afectado está ausente, hay que facilitarle el nombre y la
    dirección, directamente o, si no es posible, a través de los agentes. No se exige esperarlo, pero un
    daño pequeño no permite desentenderse.
  sources: [RGC art. 129.2.f]

- id: accidentes-024
  section: Resumen
  text: Tras un choque solo hay rasguños claramente leves, la circulación es segura y ningún implicado pide que acudan los agentes. ¿Es obligatorio avisarlos?
  options:
    - right: No, en ese caso no es necesario.
    - wrong: Sí, porque hay una persona herida.
    - wrong: Sí, si ocurre en una vía interurbana.
  explanation: >-
    Como norma general, si hay heridos se avisa a los agentes y se les espera. La excepción, en
    cualquier vía, exige tres cosas a la vez: heridas claramente leves, seguridad de la circulación
    restablecida y que ningún implicado lo solicite.
  sources: [RGC art. 129.2.e]

- id: accidentes-032
  section: Resumen
  text: Un herido ha quedado tendido junto a un vehículo que empieza a arder. Si puede hacerlo sin ponerse en peligro, ¿debe moverlo?
  options:
    - wrong: No, a un herido nunca lo mueve quien no es sanitario.
    - wrong: Sí, sentándolo primero para cargarlo al hombro.
    - right: Sí, con la cabeza, el cuello y el tronco alineados.
  explanation: >-
    La regla de no mover a un herido cede ante un peligro inmediato, como un incendio. Se le aleja lo
    justo, como un bloque y sin doblarle la columna; sentarlo o cargarlo al hombro podría dañarle la
    médula.

- id: accidentes-034
  section: Resumen
  text: Mientras llega la ambulancia, un herido consciente tiene frío y pide de beber. Lo correcto es...
  options:
    - wrong: abrigarlo y darle agua a pequeños sorbos.
    - wrong: ayudarle a caminar para que entre en calor.
    - right: abrigarlo y no darle nada de beber.
  explanation: >-
    Un herido pierde calor deprisa, incluso en verano, y hay que taparlo sin moverlo. No se le da agua,
    comida ni medicamentos: podría vomitar y atragantarse, tener lesiones internas o necesitar una
    operación urgente.

- id: accidentes-036
  section: Resumen
  text: Un adulto accidentado no responde ni respira. En la reanimación cardiopulmonar se alternan...
  picture:
    name: aid-chest-compressions
    alt: Una persona arrodillada, con los brazos rectos y las manos juntas, presiona el pecho de otra tendida boca arriba.
  options:
    - wrong: 15 compresiones y 2 ventilaciones.
    - right: 30 compresiones y 2 ventilaciones.
    - wrong: 30 compresiones y 5 ventilaciones.
  explanation: >-
    En un adulto se dan 30 compresiones fuertes en el centro del pecho, a un ritmo de 100 a 120 por
    minuto, y después 2 ventilaciones. Las series de 15 se reservan para niños. Quien no sepa ventilar
    debe comprimir sin parar.
