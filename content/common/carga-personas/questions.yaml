- id: pasajero-carga-026
  section: Resumen
  text: El equipaje de esta motocicleta va bien atado y respeta las medidas, pero tapa un intermitente. ¿Puede circular así?
  picture:
    name: moto-load-covers-indicator
    alt: Una moto vista desde atrás con dos bolsas. Se ven el piloto rojo, la matrícula y el intermitente izquierdo; una bolsa cuelga sobre el derecho.
  options:
    - wrong: Sí, si avisa de los giros con el brazo.
    - wrong: Sí, porque se ven la matrícula y la luz de frenado.
    - right: No, debe recolocarlo antes de salir.
  explanation: >-
    La carga no puede ocultar ningún dispositivo de alumbrado o de señalización, ni tampoco la
    matrícula. Hacer las señales con el brazo no autoriza a llevar tapado un intermitente: hay que
    dejarlo a la vista.
  sources: [RGC art. 14.1.d]
