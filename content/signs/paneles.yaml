title: Paneles complementarios
order: 12
signs:
  - code: S-800
    name: Distancia al comienzo del peligro o prescripción
    meaning: >-
      Te dice cuánto falta para que empiece el peligro o la norma de la señal de encima. Bajo la de estrechamiento de calzada, puede ser la anchura que queda libre.
  - code: S-810
    name: Longitud del tramo peligroso o sujeto a prescripción
    meaning: >-
      Te dice cuánto mide el tramo en el que existe el peligro o se aplica la norma de la señal de encima.
  - code: S-820
    name: Extensión de la prohibición, a un lado
    meaning: >-
      Bajo una señal de prohibición, te dice a lo largo de qué distancia se aplica, en el sentido de la flecha.
  - code: S-830
    name: Extensión de la prohibición, a ambos lados
    meaning: >-
      La prohibición de la señal se extiende a los dos lados de ella.
  - code: S-840
    name: Preseñalización de detención obligatoria
    meaning: >-
      Va bajo un ceda el paso, y te dice a qué distancia está el stop del próximo cruce.
  - code: S-850
    name: Itinerario con prioridad
    meaning: >-
      Acompaña a la señal de calzada con prioridad (R-3) y te muestra por dónde sigue el itinerario que la tiene, que es el trazo grueso. Los paneles S-851, S-852 y S-853 dicen lo mismo de otros cruces.
  - code: S-860
    name: Panel genérico
    meaning: >-
      Lleva cualquier otra aclaración o límite de la señal o del semáforo que tiene encima.
  - code: S-880e
    name: Aplicación de señalización a vehículos de movilidad personal
    meaning: >-
      La señal de encima vale solo para los vehículos de movilidad personal, como los patinetes eléctricos.
    new: true
  - code: S-890a
    name: Aplicación de la señalización a circunstancias de nieve
    meaning: >-
      La señal de encima se aplica solo cuando hay nieve.
  - code: S-890c
    name: Aplicación de la señalización a circunstancias de niebla
    meaning: >-
      La señal de encima se aplica solo cuando hay niebla.
