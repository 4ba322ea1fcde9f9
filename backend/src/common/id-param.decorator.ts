import { idSchema } from '@daybyday/core';
import { Param } from '@nestjs/common';

/** Binds the path parameter `name`, validated as an id. */
export function IdParam(name: string): ParameterDecorator {
  return Param(name, { schema: idSchema });
}
