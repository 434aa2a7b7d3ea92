- id: maniobras-019
  section: Resumen
  text: En un túnel recto y bien iluminado, con un solo carril para cada sentido, ¿puede adelantar con su motocicleta a un turismo?
  options:
    - wrong: Sí, si no viene ningún vehículo de frente.
    - wrong: Sí, si cabe sin invadir el sentido contrario.
    - right: No, aunque tenga buena visibilidad.
  explanation: >-
    En los túneles y pasos inferiores está prohibido adelantar cuando solo se dispone de un carril
    para el propio sentido. Ni la iluminación ni la estrechez de la moto lo cambian: harían falta al
    menos dos carriles en ese sentido.
  sources: [RGC art. 87.1.d, RGC art. 95.6]

- id: maniobras-032
  section: Resumen
  text: Como excepción, está permitido adelantar a un turismo en una intersección cuando...
  options:
    - wrong: hay buena visibilidad en todas las direcciones.
    - wrong: quien adelanta es un vehículo de dos ruedas.
    - right: se trata de una glorieta.
  explanation: >-
    En las intersecciones no se adelanta, salvo en glorietas, con prioridad señalizada, por la
    derecha a quien gira a la izquierda o a vehículos de dos ruedas. Esta última excepción depende
    del vehículo adelantado: ir en moto no da ese derecho.
  sources: [RGC art. 87.1.c]
