- id: estado-conductor-056
  section: Resumen
  text: Lleva el navegador en un soporte del manillar y quiere cambiar el destino. ¿Cuándo puede teclearlo?
  options:
    - wrong: En marcha, porque el aparato va en un soporte.
    - wrong: En una recta sin tráfico, reduciendo la velocidad.
    - right: Tras estacionar en un lugar seguro.
  explanation: >-
    El soporte permite consultar el navegador, pero manejarlo con la mano mientras se conduce es una
    infracción grave, por despejada que esté la vía. La ruta se programa antes de salir, y para
    cambiarla hay que apartarse y estacionar.
  sources: [LSV art. 13.3, LSV art. 76.g]

- id: estado-conductor-057
  section: Resumen
  text: ¿Puede distraerle una conversación por un sistema de manos libres permitido?
  options:
    - wrong: No, porque no aparta la vista de la carretera.
    - right: Sí, porque ocupa parte de su atención.
    - wrong: No, mientras sujete el manillar con las dos manos.
  explanation: >-
    Que un sistema sea legal no significa que sea inofensivo. Al conversar, la mente se va de la vía
    aunque los ojos y las manos sigan en su sitio: se pasan por alto señales y se reacciona más tarde.
    Conviene hablar poco y en momentos tranquilos.

- id: estado-conductor-058
  section: Resumen
  text: Con la moto en movimiento, ¿cuál de estos usos de una pantalla está permitido al conductor?
  options:
    - right: Seguir la ruta en el GPS.
    - wrong: Leer mensajes, si no toca el aparato.
    - wrong: Ver un vídeo, si lo lleva sin sonido.
  explanation: >-
    Usar en marcha pantallas con acceso a internet o reproductores de vídeo es incompatible con la
    atención permanente que exige la conducción, se toquen o no. El GPS es una de las excepciones, y
    debe bastar con un vistazo breve.
  sources: [RGC art. 18.1]

- id: permisos-045
  section: Resumen
  text: ¿Cuál de estas conductas resta seis puntos al conductor de una motocicleta en marcha?
  options:
    - wrong: Llevar el móvil encajado dentro del casco.
    - wrong: Escuchar música con auriculares.
    - right: Usar el teléfono móvil sujetándolo con la mano.
  explanation: >-
    Desde marzo de 2022, usar el móvil sujetándolo con la mano resta seis puntos. Llevarlo encajado
    entre el casco y la cabeza o conducir con auriculares también está prohibido, pero resta tres.
  sources: [LSV anexo II.8, LSV anexo II.20]
  reform: true
