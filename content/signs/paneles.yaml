title: Paneles complementarios
order: 12
signs:
  - code: S-820
    name: Extensión de la prohibición, a un lado
    meaning: >-
      Bajo una señal de prohibición, te dice a lo largo de qué distancia se aplica, en el sentido de la flecha.
  - code: S-830
    name: Extensión de la prohibición, a ambos lados
    meaning: >-
      La prohibición de la señal se extiende a los dos lados de ella.
  - code: S-850
    name: Itinerario con prioridad
    meaning: >-
      Acompaña a la señal de calzada con prioridad (R-3) y te muestra por dónde sigue el itinerario que la tiene.
  - code: S-860
    name: Panel genérico
    meaning: >-
      Lleva cualquier otra aclaración o límite de la señal o del semáforo que tiene encima.
  - code: S-880e
    name: Aplicación de señalización a vehículos de movilidad personal
    meaning: >-
      La señal de encima vale solo para los vehículos de movilidad personal, como los patinetes eléctricos.
  - code: S-890a
    name: Aplicación de la señalización a circunstancias de nieve
    meaning: >-
      La señal de encima se aplica solo cuando hay nieve.
  - code: S-890c
    name: Aplicación de la señalización a circunstancias de niebla
    meaning: >-
      La señal de encima se aplica solo cuando hay niebla.
